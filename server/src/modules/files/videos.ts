import { Conversion, FilePathSource, FilePathTarget, Input, MP4, Mp4OutputFormat, Output, QTFF } from 'mediabunny';
import { ApiError } from '../../utils/errors.js';

export async function remuxVideo(
  inputPath: string,
  outputPath: string,
): Promise<{ width: number; height: number; durationMs: number }> {
  const input = new Input({ formats: [MP4, QTFF], source: new FilePathSource(inputPath) });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) {
      throw new ApiError(422, 'invalid_video', 'file has no video track');
    }
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
      target: new FilePathTarget(outputPath),
    });
    await (await Conversion.init({ input, output, tags: {} })).execute();
    return {
      width: track.displayWidth,
      height: track.displayHeight,
      durationMs: Math.round((await input.computeDuration()) * 1000),
    };
  } finally {
    input.dispose();
  }
}
