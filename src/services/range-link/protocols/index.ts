import type { DeviceKind, ProtocolId } from "../../../validation";
import { ATN_LD99_PROTOCOL } from "./atnLd99";
import { SIG_BDX_PROTOCOL } from "./sigBdx";
import type { Advertisement, RangefinderProtocol } from "./types";
import { UINEYE_PROTOCOL } from "./uineye";
import { VECTRONIX_TERRAPIN_X_PROTOCOL } from "./vectronixTerrapinX";

export type { Advertisement, DecoderEvent, RangefinderProtocol } from "./types";

export const RANGEFINDER_PROTOCOLS: readonly RangefinderProtocol[] = [
  ATN_LD99_PROTOCOL,
  SIG_BDX_PROTOCOL,
  VECTRONIX_TERRAPIN_X_PROTOCOL,
  UINEYE_PROTOCOL,
];

export const getProtocol = (protocolId: ProtocolId): RangefinderProtocol => {
  const protocol = RANGEFINDER_PROTOCOLS.find(({ id }) => id === protocolId);
  if (!protocol) throw new Error(`protocolId "${protocolId}" is not in RANGEFINDER_PROTOCOLS`);
  return protocol;
};

export const identifyAdvertisement = (
  advertisement: Advertisement,
): { protocolId: ProtocolId; kind: DeviceKind } | null => {
  for (const protocol of RANGEFINDER_PROTOCOLS) {
    const kind = protocol.matchAdvertisement(advertisement);
    if (kind) return { protocolId: protocol.id, kind };
  }
  return null;
};
