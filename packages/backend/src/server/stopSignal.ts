/**
 * Settles on Ctrl-C or SIGTERM. The handlers stay on: npm passes a signal on to a process that the
 * terminal has already sent it to, and that second one must not cut the shutdown short.
 */
export function stopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
}
