import path from 'node:path'

export function getReferencePath(relativePath: string) {
  const directory = process.env.ABSAH_REFERENCE_DIRECTORY
  if (!directory) throw new Error('ABSAH_REFERENCE_DIRECTORY must name the reference directory')
  return path.join(directory, relativePath)
}
