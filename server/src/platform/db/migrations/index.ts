// Every migration, in order. One that has been released is never edited: add another.
import type { Db } from '../database';
import dataModel from './001-data-model';
import places from './002-places';
import signIn from './003-sign-in';
import discovery from './004-discovery';
import safety from './005-safety';
import completions from './006-completions';
import storedJson from './007-stored-json';
import moderation from './008-moderation';
import search from './009-search';
import lookups from './010-lookups';
import plainFields from './011-plain-fields';
import evidence from './012-evidence';
import finding from './013-finding';
import alerts from './014-alerts';
import approval from './015-approval';
import trust from './016-trust';
import messages from './017-messages';
import placeTerms from './018-place-terms';
import push from './019-push';
import stores from './020-stores';

/** A statement, or a function for what SQL alone cannot do. */
type Step = string | ((db: Db) => Promise<void>);

export const migrations: Record<string, readonly Step[]> = {
  '001-data-model': dataModel,
  '002-places': places,
  '003-sign-in': signIn,
  '004-discovery': discovery,
  '005-safety': safety,
  '006-completions': completions,
  '007-stored-json': storedJson,
  '008-moderation': moderation,
  '009-search': search,
  '010-lookups': lookups,
  '011-plain-fields': plainFields,
  '012-evidence': evidence,
  '013-finding': finding,
  '014-alerts': alerts,
  '015-approval': approval,
  '016-trust': trust,
  '017-messages': messages,
  '018-place-terms': placeTerms,
  '019-push': push,
  '020-stores': stores,
};
