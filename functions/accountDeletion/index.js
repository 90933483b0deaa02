export { deletePlayerAccount, finishAccountDeletions } from './deletePlayerAccount.js';
