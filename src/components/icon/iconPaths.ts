import { createArrowPath } from "./arrowPath";

export const VIEW_BOX_SIZE = 24;

export const OUTLINE_ICON_PATHS = {
  reticle: "M4 12a8 8 0 1 0 16 0a8 8 0 1 0-16 0M12 1v7M12 16v7M1 12h7M16 12h7",
  bullet: "M12 2.5L8.5 10v11.5h7V10zM8.5 18h7",
  bluetooth: "M6 7l12 10-6 5V2l6 5L6 17",
  sliders: "M3 6h18M3 12h18M3 18h18M9 3v6M16 9v6M8 15v6",
  lrf: "M6 4h12v18H6zM9.5 2h5M9.5 9a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M9.5 16.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0",
  bino: "M2 16a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0M13 16a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0M2.3 14.5L5 4h4.5L11 15M21.7 14.5L19 4h-4.5L13 15M10 8.5h4",
  chevronLeft: "M15 5l-7 7 7 7",
  chevronRight: "M9 5l7 7-7 7",
  close: "M5 5l14 14M19 5L5 19",
  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
  more: "M4 12h3M10.5 12h3M17 12h3",
  trash: "M4 6h16M9 6V3h6v3M6 6l1 15h10l1-15M10 10v7M14 10v7",
  alert: "M12 3L2 21h20zM12 10v5M12 17v2",
  list: "M4 3h16v18H4zM8 8h8M8 12h8M8 16h5",
};

export const SOLID_ICON_PATHS = {
  UP: createArrowPath("UP", VIEW_BOX_SIZE),
  DOWN: createArrowPath("DOWN", VIEW_BOX_SIZE),
  LEFT: createArrowPath("LEFT", VIEW_BOX_SIZE),
  RIGHT: createArrowPath("RIGHT", VIEW_BOX_SIZE),
};
