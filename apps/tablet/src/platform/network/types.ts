/** Calls the listener whenever the device joins a network. Returns how to stop. */
export type OnReconnect = (listener: () => void) => () => void;
