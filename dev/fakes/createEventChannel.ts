/** An event emitted without a listener goes to the next one, as the event that launched an app does. */
export function createEventChannel<Event>() {
  const listeners = new Set<(event: Event) => void>();
  const undeliveredEvents: Event[] = [];

  return {
    emitEvent(event: Event) {
      if (listeners.size === 0) {
        undeliveredEvents.push(event);
      }
      listeners.forEach((listener) => listener(event));
    },
    subscribeToEvents(listener: (event: Event) => void) {
      listeners.add(listener);
      undeliveredEvents.splice(0).forEach((event) => listener(event));
      return () => void listeners.delete(listener);
    },
  };
}
