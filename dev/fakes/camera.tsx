import { useEffect, useEffectEvent, useImperativeHandle, useRef, type FC } from 'react';
import type { CameraAccess, CameraServices, ViewfinderProps } from '../../src/services/camera';
import type { LocalFile } from '../../src/types/files';
import { FILL_STYLE, saveCanvasAsJpeg } from './canvas';

const WIDTH = 360;
const HEIGHT = 640;
const FRAME_INTERVAL_MS = 100;

/** Draws a swaying silhouette, on a different background for each camera. */
function drawFrame(context: CanvasRenderingContext2D, facing: ViewfinderProps['facing']): void {
  const centerX = WIDTH / 2 + 8 * Math.sin(performance.now() / 500);
  context.fillStyle = facing === 'front' ? 'darkslategray' : 'midnightblue';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'slategray';
  context.beginPath();
  context.arc(centerX, 270, 72, 0, 2 * Math.PI);
  context.fill();
  context.beginPath();
  context.ellipse(centerX, HEIGHT, 170, 280, 0, 0, 2 * Math.PI);
  context.fill();
}

async function recordUntilStopped(recorder: MediaRecorder, maxSeconds: number): Promise<LocalFile> {
  recorder.start();
  const timeout = setTimeout(() => recorder.stop(), maxSeconds * 1000);
  const { data } = await new Promise<BlobEvent>((resolve) => recorder.addEventListener('dataavailable', resolve));
  clearTimeout(timeout);
  return { uri: URL.createObjectURL(data), name: 'video.mp4', mimeType: 'video/mp4', sizeBytes: data.size };
}

const Viewfinder: FC<ViewfinderProps> = ({ ref, facing, onReady }) => {
  const canvasRef = useRef(document.createElement('canvas'));
  const recorderRef = useRef<MediaRecorder>(null);
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    const context = canvasRef.current.getContext('2d');
    const interval = setInterval(() => {
      if (context) {
        drawFrame(context, facing);
        reportReady();
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [facing]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => saveCanvasAsJpeg(canvasRef.current),
    recordVideo(maxSeconds) {
      recorderRef.current = new MediaRecorder(canvasRef.current.captureStream(), { mimeType: 'video/mp4;codecs=avc1' });
      return recordUntilStopped(recorderRef.current, maxSeconds);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));
  return <canvas ref={canvasRef} width={WIDTH} height={HEIGHT} style={{ ...FILL_STYLE, objectFit: 'cover' }} />;
};

/** Records a drawn scene. Setting the localStorage item `fake:camera` to `denied` denies access. */
export function createFakeCameraServices(): CameraServices {
  const getAccess = async (): Promise<CameraAccess> =>
    localStorage.getItem('fake:camera') === 'denied' ? 'denied' : 'granted';
  return { camera: { Viewfinder, getAccess, requestAccess: getAccess } };
}
