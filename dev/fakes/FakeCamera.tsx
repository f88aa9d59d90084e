import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'

import { encodeCanvas } from '@/adapters/browser/camera'
import type { CameraAdapter, CameraPreviewProps } from '@/adapters/camera'

const FRAME_SIZES = { front: { width: 600, height: 800 }, back: { width: 960, height: 720 } }

function fillPath(context: CanvasRenderingContext2D, color: string, pathData: string): void {
  context.fillStyle = color
  context.fill(new Path2D(pathData))
}

function drawFace(context: CanvasRenderingContext2D): void {
  fillPath(context, '#2C394F', 'M0 0H600V800H0Z')
  fillPath(context, '#4C5C78', 'M300 150a150 195 0 1 0 .1 0Z M20 800c0-290 560-290 560 0Z')
}

function drawCard(context: CanvasRenderingContext2D): void {
  fillPath(context, '#2C394F', 'M0 0H960V720H0Z')
  context.fillStyle = '#BFE0F5'
  context.roundRect(90, 115, 780, 490, 32)
  context.fill()
  fillPath(context, '#8DB8D8', 'M650 240h180v230H650Z')
  fillPath(context, '#4C5C78', 'M740 280a42 52 0 1 0 .1 0Z M665 470c0-105 150-105 150 0Z')
  for (const [index, width] of [420, 330, 380, 260, 340].entries()) {
    fillPath(context, '#8DB8D8', `M130 ${300 + index * 52}h${width}v18H130Z`)
  }
  context.fillStyle = '#14233C'
  context.font = 'bold 38px sans-serif'
  context.fillText('SPECIMEN', 380, 185)
  context.fillText('0000 0000 0000 0000', 130, 266)
}

function FakeCameraPreview({ facing, onReady }: CameraPreviewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const reportReady = useEffectEvent(onReady)

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d')
    if (!context) return
    const drawFrame = facing === 'front' ? drawFace : drawCard
    drawFrame(context)
    reportReady({ capture: () => encodeCanvas(context.canvas) })
  }, [facing])

  return (
    <canvas
      ref={canvasRef}
      {...FRAME_SIZES[facing]}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  )
}

/** A camera that always sees a drawn card or face. Only the server's fake checker accepts them. */
export const fakeCamera: CameraAdapter = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  Preview: FakeCameraPreview,
}
