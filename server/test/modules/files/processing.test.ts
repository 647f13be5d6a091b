import { readFile } from 'node:fs/promises';
import {
  BufferSource,
  BufferTarget,
  Conversion,
  EncodedPacketSink,
  Input,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import type { UploadPurpose } from '../../../src/db/schema/files.js';
import { createMember } from '../../support/members.js';
import { setUpTestApp } from '../../support/test-app.js';
import { createImage, downloadUpload, SAMPLE_PDF, sendUpload } from '../../support/uploads.js';

const LOCATION = '+09.9312+076.2673/';

setUpTestApp();

async function uploadAndDownload(purpose: UploadPurpose, content: Buffer) {
  const member = await createMember();
  const response = await sendUpload(member, { purpose, content });
  expect(response.statusCode, response.body).toBe(200);
  const attachment = response.json();
  return { attachment, storedContent: (await downloadUpload(member, attachment.uploadId)).rawPayload };
}

async function getRefusalCode(purpose: UploadPurpose, content: Buffer) {
  return (await sendUpload(await createMember(), { purpose, content })).json().code;
}

describe('images', () => {
  const createLocatedJpeg = () =>
    createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '9/1 55/1 52/1' } })
      .jpeg()
      .toBuffer();

  it.each(['post_image', 'avatar'] as const)('removes the GPS tags for the purpose %s', async (purpose) => {
    const content = await createLocatedJpeg();

    const { storedContent } = await uploadAndDownload(purpose, content);

    expect((await sharp(content).metadata()).exif).toBeDefined();
    expect((await sharp(storedContent).metadata()).exif).toBeUndefined();
  });

  it('keeps a document with GPS tags byte for byte', async () => {
    const content = await createLocatedJpeg();

    expect((await uploadAndDownload('document', content)).storedContent).toEqual(content);
  });

  it('turns a 40x20 JPEG with EXIF orientation 6 upright', async () => {
    const content = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { attachment, storedContent } = await uploadAndDownload('post_image', content);

    expect(attachment).toMatchObject({ width: 20, height: 40 });
    expect(await sharp(storedContent).metadata()).toMatchObject({ width: 20, height: 40 });
  });

  it.each([
    ['post_image', { width: 2048, height: 1024 }],
    ['avatar', { width: 512, height: 256 }],
  ] as const)('reduces a large image for the purpose %s to %j', async (purpose, expectedDimensions) => {
    const { attachment } = await uploadAndDownload(purpose, await createImage(3000, 1500).jpeg().toBuffer());

    expect(attachment).toMatchObject(expectedDimensions);
  });

  it('refuses more than 65 million pixels', async () => {
    expect(await getRefusalCode('post_image', await createImage(10_000, 6501).jpeg().toBuffer())).toBe(
      'image_too_large',
    );
  });

  it('refuses a truncated image', async () => {
    const content = await createImage(800, 800).jpeg().toBuffer();

    expect(await getRefusalCode('post_image', content.subarray(0, content.length / 2))).toBe('invalid_image');
  });

  it('refuses an SVG', async () => {
    const content = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

    expect(await getRefusalCode('post_image', content)).toBe('unsupported_file_type');
  });
});

describe.each([
  ['MP4', Mp4OutputFormat],
  ['QuickTime', MovOutputFormat],
])('%s videos', (_name, OutputFormat) => {
  const openVideo = (content: Buffer) => new Input({ formats: [MP4, QTFF], source: new BufferSource(content) });

  /** A two-second video as a phone writes it: rotated, with a location and with its index at the end. */
  async function createPhoneVideo() {
    const target = new BufferTarget();
    const conversion = await Conversion.init({
      input: openVideo(await readFile('dev/seed/videos/filing-checks.mp4')),
      output: new Output({ format: new OutputFormat({ fastStart: false }), target }),
      video: { rotate: 90 },
      trim: { end: 2 },
      tags: { raw: { '©xyz': LOCATION } },
    });
    await conversion.execute();
    return Buffer.from(target.buffer);
  }

  async function readVideoTrack(content: Buffer) {
    const track = await openVideo(content).getPrimaryVideoTrack();
    const packets = [];
    for await (const packet of new EncodedPacketSink(track).packets()) {
      packets.push(packet.data);
    }
    return { rotation: await track.getRotation(), packets: Buffer.concat(packets).toString('base64') };
  }

  it('removes the location', async () => {
    const content = await createPhoneVideo();

    const { storedContent } = await uploadAndDownload('post_video', content);

    expect(content.includes(LOCATION)).toBe(true);
    expect(storedContent.includes(LOCATION)).toBe(false);
  });

  it('keeps the encoded frames and their rotation', async () => {
    const content = await createPhoneVideo();

    const { storedContent } = await uploadAndDownload('post_video', content);

    expect(await readVideoTrack(storedContent)).toEqual({ ...(await readVideoTrack(content)), rotation: 90 });
  });

  it('puts the index before the media data', async () => {
    const { storedContent } = await uploadAndDownload('post_video', await createPhoneVideo());

    expect(storedContent.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  it('measures the duration', async () => {
    const { attachment } = await uploadAndDownload('post_video', await createPhoneVideo());

    expect(attachment.durationMs).toBe(2000);
  });

  it('refuses a truncated file', async () => {
    const content = await createPhoneVideo();

    expect(await getRefusalCode('post_video', content.subarray(0, content.length / 2))).toBe('invalid_video');
  });
});

it('refuses a PDF as a video', async () => {
  expect(await getRefusalCode('post_video', SAMPLE_PDF)).toBe('unsupported_file_type');
});
