import { Conversion, FilePathSource, FilePathTarget, Input, MP4, Mp4OutputFormat, Output, QTFF } from 'mediabunny';
import { ApiError, getErrorMessage } from '../../utils/errors.js';

const READ_CACHE_BYTES = 1_000_000;

/** Bounds a damaged header's value. Posts apply their own, shorter limits. */
const MAX_DURATION_MS = 24 * 60 * 60 * 1000;

interface VideoProperties {
  width: number;
  height: number;
  durationMs: number;
}

async function readProperties(input: Input): Promise<VideoProperties> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new Error('it has no video track');
  }
  const durationMs = Math.round((await input.computeDuration()) * 1000);
  if (!(durationMs > 0 && durationMs <= MAX_DURATION_MS)) {
    throw new Error(`its duration is ${durationMs} ms`);
  }
  return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight(), durationMs };
}

async function copyPrimaryTracks(input: Input, outputPath: string): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(outputPath, { chunked: false }),
    }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
    showWarnings: false,
  });
  const [discardedTrack] = conversion.discardedTracks;
  if (discardedTrack) {
    throw new Error(`its ${discardedTrack.track.type} track cannot be copied (${discardedTrack.reason})`);
  }
  await conversion.execute();
}

/**
 * Copies the video and audio packets into a new MP4 whose index comes first, so playback starts during the
 * download. Tags and metadata tracks, which hold the location, are not copied.
 */
export async function remuxVideo(inputPath: string, outputPath: string): Promise<VideoProperties> {
  const source = new FilePathSource(inputPath, { maxCacheSize: READ_CACHE_BYTES });
  const input = new Input({ formats: [MP4, QTFF], source });
  try {
    const properties = await readProperties(input);
    await copyPrimaryTracks(input, outputPath);
    return properties;
  } catch (error) {
    const isSystemError = error instanceof Error && 'syscall' in error;
    throw isSystemError ? error : new ApiError(422, 'invalid_video', `file is not usable: ${getErrorMessage(error)}`);
  } finally {
    input.dispose();
  }
}
