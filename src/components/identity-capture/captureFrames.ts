import type { Camera } from '@/adapters/camera'
import type { LivenessFrame } from '@/api/kyc'
import type { KycPrompt } from '@/api/types'

/** The time to read a prompt and move, before its first frame. */
const PROMPT_LEAD_MS = 1500
const FRAME_INTERVAL_MS = 350
const FRAME_EDGE_PIXELS = 960

export interface CaptureProgress {
  promptIndex: number
  /** The captured fraction of all frames, from 0 to 1. */
  fraction: number
}

interface CaptureOptions {
  camera: Camera
  prompts: KycPrompt[]
  signal: AbortSignal
  onProgress: (progress: CaptureProgress) => void
  onFrame: (uri: string) => void
  onPromptComplete: () => void
}

function getFrameCount(prompt: KycPrompt): number {
  return prompt === 'neutral' ? 2 : 3
}

function waitFor(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs))
}

/** Holds each prompt and takes its frames. Resolves to null when `signal` aborts. */
export async function captureFrames(options: CaptureOptions): Promise<LivenessFrame[] | null> {
  const { camera, prompts, signal, onProgress, onFrame, onPromptComplete } = options
  const totalCount = prompts.reduce((count, prompt) => count + getFrameCount(prompt), 0)
  const frames: LivenessFrame[] = []

  for (const [promptIndex, prompt] of prompts.entries()) {
    for (let frameIndex = 0; frameIndex < getFrameCount(prompt); frameIndex += 1) {
      onProgress({ promptIndex, fraction: frames.length / totalCount })
      await waitFor(frameIndex === 0 ? PROMPT_LEAD_MS : FRAME_INTERVAL_MS)
      if (signal.aborted) return null
      const uri = await camera.capture(FRAME_EDGE_PIXELS)
      onFrame(uri)
      if (signal.aborted) return null
      frames.push({ prompt, uri })
    }
    onPromptComplete()
  }
  return frames
}
