import { createTitleFromFileName, findFileRefusal } from './pickedFile'

it.each([
  ['Perjanjian_Sewa_2027.PDF', 'Perjanjian Sewa 2027'],
  ['Surat%20Kuasa.pdf.pdf', 'Surat Kuasa'],
  ['Invoice No. 014-PSM v1.2', 'Invoice No. 014-PSM v1.2'],
  [`${'a'.repeat(250)}.pdf`, 'a'.repeat(200)],
])('makes a title of %s', (fileName, expectedTitle) => {
  expect(createTitleFromFileName(fileName)).toBe(expectedTitle)
})

it.each([
  [0, 'notPdf'],
  [20 * 1024 * 1024, null],
  [20 * 1024 * 1024 + 1, 'tooLarge'],
])('judges a file of %d bytes as %s', (sizeBytes, expectedRefusal) => {
  expect(findFileRefusal({ uri: 'file:///scan', name: 'scan', sizeBytes })).toBe(expectedRefusal)
})
