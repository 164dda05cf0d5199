// The entry point of the child process that `renderImage` starts. It imports no value from core, to start quickly.
import { decodeImage } from './imageDecode';

process.stdout.write(JSON.stringify(await decodeImage(JSON.parse(process.argv[2] ?? ''))));
