import { EventEmitter } from 'node:events';

/** The members of an expo-video player that the app uses. */
export function createMockPlayer(duration = 6) {
  const events = new EventEmitter();
  return {
    duration,
    playing: false,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener(eventName: string, listener: () => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    emit: (eventName: string, payload?: object) => events.emit(eventName, payload),
    generateThumbnailsAsync: async () => [{}],
    release: jest.fn(),
  };
}
