/** Checks what can be known about the iOS and Android apps without their SDKs. */
import { checkBundles } from './native/checkBundles';
import { withTempDirectory } from './withTempDirectory';

async function checkNative(): Promise<void> {
  await withTempDirectory(checkBundles);
}

void checkNative();
