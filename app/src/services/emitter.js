/** Named events. `on` gives the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Map();
  return {
    on(name, listener) {
      if (!listeners.has(name)) {
        listeners.set(name, new Set());
      }
      listeners.get(name).add(listener);
      return () => {
        listeners.get(name).delete(listener);
      };
    },
    emit: (name, ...args) =>
      [...(listeners.get(name) ?? [])].forEach(listener => listener(...args)),
  };
}
