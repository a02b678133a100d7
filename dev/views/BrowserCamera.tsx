import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraProps } from '../../src/components/nativeViews/NativeViews';
import { writeCacheBlob } from '../services/blobStore';

const WIDTH_PX = 2400;
const HEIGHT_PX = 3200;

function drawTornPanel(context: CanvasRenderingContext2D): void {
  const backdrop = context.createLinearGradient(0, 0, 0, HEIGHT_PX);
  backdrop.addColorStop(0, '#8ec9ee');
  backdrop.addColorStop(0.65, '#e3f1f7');
  backdrop.addColorStop(0.66, '#5d9a55');
  context.fillStyle = backdrop;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = '#20282c70';
  context.fill(new Path2D('M200 300h2000v2600H200z M800 1000l700 250 300 750-550-300z'), 'evenodd');
  context.strokeStyle = '#33271f';
  context.lineWidth = 110;
  context.stroke(new Path2D('M200 0v3200 M2200 0v3200 M0 300h2400 M0 2900h2400'));
}

/** A drawn scene stands in for the viewfinder. */
export function BrowserCamera({ ref, onReady }: CameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    drawTornPanel(canvasRef.current!.getContext('2d')!);
    reportReady({ hasFlash: true });
  }, []);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const blob = await new Promise<Blob | null>((resolve) =>
        canvasRef.current!.toBlob(resolve, 'image/jpeg'),
      );
      return writeCacheBlob(blob!);
    },
  }));
  return (
    <canvas
      ref={canvasRef}
      width={WIDTH_PX}
      height={HEIGHT_PX}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
