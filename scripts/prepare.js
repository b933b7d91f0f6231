// npm runs `prepare` after every install in a checkout, where a build would
// only slow it down. But it is also the one script that runs when this
// repository is installed from a git URL, which needs the build. Then npm is
// working for another project.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const project = process.env.npm_config_local_prefix;
if (project && realpathSync(project) !== realpathSync('.')) {
    execSync('npm run build', {
        stdio: ['ignore', 2, 2],
        // The build's own install is local, even under `npm install --global`.
        env: { ...process.env, npm_config_global: 'false' },
    });
}
