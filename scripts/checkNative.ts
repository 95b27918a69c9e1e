/** Checks what can be known about the iOS and Android apps without their SDKs. */
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBundles } from './native/checkBundles';
import { checkIosProject } from './native/checkIosProject';
import { prebuildProjects } from './native/prebuildProjects';
import { withTempDirectory } from './withTempDirectory';

async function checkNative(): Promise<void> {
  await withTempDirectory(async (projectDirectory) => {
    await prebuildProjects(projectDirectory);
    await checkIosProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
  });
  await withTempDirectory(checkBundles);
}

void checkNative();
