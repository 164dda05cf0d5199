import { exitOnError } from '@cuelamp/server/startupError';
import { runAdminQuery } from '../../dev/databases';
import { getChromiumLaunchOptions } from './chromium';

runAdminQuery('select 1').then(getChromiumLaunchOptions).catch(exitOnError);
