import { getInitials } from './getInitials'

it.each([
  ['Siti Rahmawati', 'SR'],
  ['Sukarni', 'S'],
  ['Dr. Ir. H. Budi Santoso, S.T., M.M.', 'BS'],
  ['PT Kopi Nusantara', 'KN'],
  ['Ánh Nguyễn', 'ÁN'],
  ['budi@example.com', 'B'],
  ['+62 812 3456 7890', ''],
])('abbreviates %s to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials)
})
