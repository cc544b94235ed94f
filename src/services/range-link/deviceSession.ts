import type { Target } from "../../validation";
import { formatHex, type LinkLog } from "./linkLog";
import { type DecoderEvent, getProtocol } from "./protocols";
import type { BleConnection, BleTransport, LinkFailure } from "./transport";
import type { LinkDevice } from "./types";

/** Nothing signals that a subscription is active, so an immediate handshake can miss its reply. */
const HANDSHAKE_DELAY_MS = 300;
const RSSI_INTERVAL_MS = 5000;

type SessionListener = {
  onOpen(): void;
  onMeasurement(target: Target): void;
  onNoTarget(): void;
  onRssi(rssi: number | null): void;
  onClose(failure: LinkFailure): void;
};

/**
 * Runs one connection attempt and, once it is open, the device's protocol. Returns the function
 * that closes it. After closing, no timer remains and `listener` is not called again.
 */
export const openDeviceSession = (
  transport: BleTransport,
  log: LinkLog,
  device: LinkDevice,
  listener: SessionListener,
): (() => void) => {
  const protocol = getProtocol(device.protocolId);
  const decoder = protocol.createDecoder();
  let isClosed = false;
  let connection: BleConnection | undefined;
  let handshakeTimer: ReturnType<typeof setTimeout> | undefined;
  let rssiTimer: ReturnType<typeof setInterval> | undefined;

  const closeSession = (): void => {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(handshakeTimer);
    clearInterval(rssiTimer);
    connection?.close();
  };

  const handleFailure = (failure: LinkFailure): void => {
    if (isClosed) return;
    closeSession();
    listener.onClose(failure);
  };

  const sendBytes = (bytes: Uint8Array): void => {
    log.append("tx", formatHex(bytes));
    connection?.write(bytes).catch(() => isClosed || log.append("link", "write failed"));
  };

  const updateRssi = async (): Promise<void> => {
    const rssi = await connection?.readRssi().catch(() => null);
    if (!isClosed) listener.onRssi(rssi ?? null);
  };

  const handleOpen = (): void => {
    if (isClosed) return;
    const handshake = protocol.createHandshake?.(device.name);
    if (handshake) handshakeTimer = setTimeout(() => sendBytes(handshake), HANDSHAKE_DELAY_MS);
    rssiTimer = setInterval(updateRssi, RSSI_INTERVAL_MS);
    void updateRssi();
    listener.onOpen();
  };

  const handleEvent = (event: DecoderEvent): void => {
    switch (event.kind) {
      case "reading":
        log.append("decoded", `${event.distanceM.toFixed(1)} m, ${event.angleDeg.toFixed(1)} deg`);
        return listener.onMeasurement({ distanceM: event.distanceM, angleDeg: event.angleDeg });
      case "noTarget":
        log.append("decoded", "no target");
        return listener.onNoTarget();
      case "malformed":
        return log.append("malformed", event.reason);
      case "write":
        return sendBytes(event.bytes);
    }
  };

  const handleNotification = (bytes: Uint8Array): void => {
    if (isClosed) return;
    log.append("rx", formatHex(bytes));
    decoder.decodeNotification(bytes).forEach(handleEvent);
  };

  void transport.prepareAdapter().then((failure) => {
    if (failure) return handleFailure(failure);
    if (isClosed) return;
    connection = transport.openConnection(device.id, protocol, {
      onOpen: handleOpen,
      onNotification: handleNotification,
      onClose: handleFailure,
    });
  });

  return closeSession;
};
