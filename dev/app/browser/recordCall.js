/** Lists a stand-in's call in `window.standInCalls`, for the console and for browser tests. */
export function recordCall(name, argument) {
  window.standInCalls ??= [];
  window.standInCalls.push({ name, argument });
}
