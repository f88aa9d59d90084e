import { randomBytes } from 'node:crypto'

import { drawImage, PDFDocument, type PDFPage, radians, StandardFonts } from 'pdf-lib'

const A4_SIZE: [number, number] = [595, 842]

/** Draws a square of grey noise, which takes about `byteCount` bytes in the file. */
function drawNoise(page: PDFPage, byteCount: number) {
  const side = Math.floor(Math.sqrt(byteCount))
  const { context } = page.doc
  const image = context.stream(randomBytes(side * side), {
    Subtype: 'Image',
    Width: side,
    Height: side,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
  })
  const name = page.node.newXObject('Noise', context.register(image))
  const angles = { rotate: radians(0), xSkew: radians(0), ySkew: radians(0) }
  page.pushOperators(...drawImage(name, { x: 170, y: 100, width: 255, height: 255, ...angles }))
}

/**
 * Generates an A4 contract with a heading, clauses and a page number on each page. `imageBytes` is
 * divided between the pages.
 */
export async function createPdf({ title = 'Perjanjian Sewa', pageCount = 1, imageBytes = 0 } = {}) {
  const pdf = await PDFDocument.create()
  const font = await pdf.embedFont(StandardFonts.TimesRoman)
  const boldFont = await pdf.embedFont(StandardFonts.TimesRomanBold)
  const clause =
    'Pihak Kedua wajib memelihara bangunan dengan baik dan mengembalikannya dalam keadaan semula ' +
    'pada akhir masa sewa, kecuali keausan yang wajar akibat pemakaian sehari-hari.'

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const page = pdf.addPage(A4_SIZE)
    page.drawText(title, { x: 60, y: 770, size: 20, font: boldFont })
    for (let index = 0; index < 4; index += 1) {
      const y = 720 - index * 85
      page.drawText(`Pasal ${(pageNumber - 1) * 4 + index + 1}`, {
        x: 60,
        y,
        size: 13,
        font: boldFont,
      })
      page.drawText(clause, { x: 60, y: y - 20, size: 12, lineHeight: 17, maxWidth: 475, font })
    }
    if (imageBytes > 0) drawNoise(page, imageBytes / pageCount)
    page.drawText(String(pageNumber), { x: 295, y: 40, size: 11, font })
  }
  return Buffer.from(await pdf.save())
}
