import { Buffer } from "buffer";

import type { Advertisement } from "./types";

/** Expands a 16-bit UUID, given as four hex digits, with the Bluetooth base UUID. */
export const expandUuid = (shortUuid: string): string =>
  `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

export const hasMatchingName = ({ localName, name }: Advertisement, pattern: RegExp): boolean =>
  pattern.test(localName ?? "") || pattern.test(name ?? "");

export const hasCompanyId = ({ manufacturerData }: Advertisement, companyId: number): boolean =>
  !!manufacturerData &&
  manufacturerData.length >= 2 &&
  Buffer.from(manufacturerData).readUInt16LE(0) === companyId;

export const hasServiceUuid = ({ serviceUuids }: Advertisement, serviceUuid: string): boolean =>
  !!serviceUuids?.some((uuid) => uuid.toLowerCase() === serviceUuid);
