import { readFileSync } from 'node:fs'

import type { Page } from '@playwright/test'

import { getReferencePath } from './referenceFiles'

/** The person on the sample card and frames. */
export const SAMPLE_PERSON = { name: 'Agus Rizky Percobaan', nationalId: '0053024607867850' }

function readSample(relativePath: string) {
  const content = readFileSync(getReferencePath(`identity-samples/${relativePath}`))
  return `data:image/jpeg;base64,${content.toString('base64')}`
}

/**
 * Gives the browser a camera that shows the sample card to the rear lens, and to the front lens a
 * person who follows the prompt on screen. Chromium's own fake device cannot follow prompts.
 */
export function installVirtualCamera(page: Page) {
  const samples = {
    card: readSample('cards/person_a_ocra_flat.jpg'),
    neutral: readSample('person_a/neutral.jpg'),
    poses: {
      'Blink slowly': readSample('person_a/eyes_closed.jpg'),
      'Turn your head left': readSample('person_a/turned_left.jpg'),
      'Turn your head right': readSample('person_a/turned_right.jpg'),
    },
  }
  return page.addInitScript(({ card, neutral, poses }) => {
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const isRearLens = (constraints?.video as MediaTrackConstraints).facingMode === 'environment'
      const canvas = document.createElement('canvas')

      async function drawFrame() {
        const pose = Object.entries(poses).find(([prompt]) =>
          document.body.innerText.includes(prompt),
        )
        const image = new Image()
        image.src = isRearLens ? card : (pose?.[1] ?? neutral)
        await image.decode()
        Object.assign(canvas, { width: image.width, height: image.height })
        canvas.getContext('2d')!.drawImage(image, 0, 0)
      }

      await drawFrame()
      const stream = canvas.captureStream()
      const timer = setInterval(() => (stream.active ? drawFrame() : clearInterval(timer)), 150)
      return stream
    }
  }, samples)
}
