// How to delete an account, with or without the app, and what that leaves.
import { LIMITS, STAND_IN_NAMES, TRUST } from '@nearby/core';
import type { HtmlPage } from '../../platform/http/htmlPage';
import { CONTACT } from './contact';

export const DELETION_PAGE: HtmlPage = {
  title: 'Delete your account',
  main: `<section>
<h1>Delete your account</h1>
<p>It takes effect at once and cannot be undone. You do not need the app.</p>
<ol>
<li>Sign in to Nearby with your number, in the app or the browser.</li>
<li>Open <b>Profile</b>, then <b>Settings</b>.</li>
<li>Choose <b>Delete account</b> and confirm.</li>
</ol>
<a class="button main" href="/app/settings">Open Settings</a>
<p>If you cannot sign in, write to ${CONTACT}.</p>

<h2>What goes</h2>
<ul>
<li>Your number, profile, photos, messages, inbox, alerts and devices.</li>
<li>Your future spots. Activities that you were going to host are cancelled.</li>
<li>The title, description and exact place of everything you hosted.</li>
</ul>

<h2>What stays</h2>
<ul>
<li>Past activities, attendance and the reviews you got, under “${STAND_IN_NAMES.deleted}”.</li>
<li>Reviews and reports that you wrote, without an author.</li>
<li>Reports about you. Their copy of what was reported goes ${LIMITS.reportCopyDays} days after the decision.</li>
<li>A keyed hash of your number, and your blocks, for ${LIMITS.formerNumberDays} days. They stay longer while a block, an open
report or a suspension stands against you, and for up to ${LIMITS.lowScoreDays} days with a trust score under ${TRUST.start}.
A new account on your number takes those over.</li>
<li>Backups made before the deletion, until they are discarded.</li>
</ul>
</section>`,
};
