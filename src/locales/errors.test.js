import { Reason } from '@gatuo/functions/domain';

import { ClientReason } from '../lib/errors';
import { i18n } from './index';

test.each(Object.values({ ...Reason, ...ClientReason }))('%s has a translation', (reason) => {
  expect(i18n.exists(`errors.${reason}`)).toBe(true);
});
