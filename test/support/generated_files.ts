import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_FILE_BYTES = 10_000_000;

/** Runs one of the server's generators in its own process, because they are ES modules with the server's packages. */
async function runGenerator(moduleName, functionName, options) {
  const script = `import { ${functionName} } from './dev/fixtures/${moduleName}.ts';
    process.stdout.write(await ${functionName}(${JSON.stringify(options)}));`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', script],
    { cwd: 'server', encoding: 'buffer', maxBuffer: MAX_FILE_BYTES },
  );
  return stdout;
}

/** By default, the card of Amara Diallo at Riverside University, which expires on 30 June 2028. */
export function generateCardPhoto(options = {}) {
  return runGenerator('card_generator', 'generateCardPhoto', options);
}

export function generateVideo() {
  return runGenerator('video_generator', 'generateVideo', {});
}
