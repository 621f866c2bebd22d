import {
  mkdir,
  pathForGroup,
  readdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

// These match ios/ShareExtension/ShareQueue.swift.
const APP_GROUP = 'group.app.sokuri';
const DIRECTORY_NAME = 'ShareQueue';

/**
 * Passes each text that the iOS share extension has queued to `deliverText`, oldest first. A text stays in the queue
 * if `deliverText` returns false.
 */
export async function drainShareQueue(
  deliverText: (text: string) => boolean,
): Promise<void> {
  const directory = `${await pathForGroup(APP_GROUP)}/${DIRECTORY_NAME}`;
  await mkdir(directory);
  // An atomic write that is still in progress has another extension.
  const fileNames = (await readdir(directory)).filter(fileName =>
    fileName.endsWith('.txt'),
  );
  for (const fileName of fileNames.sort()) {
    const path = `${directory}/${fileName}`;
    if (deliverText(await readFile(path, 'utf8'))) {
      await unlink(path);
    }
  }
}
