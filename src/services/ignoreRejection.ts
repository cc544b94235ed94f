/** The rejection handler of a promise whose failure needs no action. */
export const ignoreRejection = (): void => undefined;
