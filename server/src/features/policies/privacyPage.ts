// What is stored and for how long. A migration or a clean-up that changes either changes this page.
import { LIMITS } from '@nearby/core';
import type { HtmlPage } from '../../platform/http/htmlPage';
import { CONTACT } from './contact';

const { thread, photo, inbox, sessionIdleDays, reportCopyDays } = LIMITS;

export const PRIVACY_PAGE: HtmlPage = {
  title: 'Privacy policy',
  main: `<section>
<h1>Privacy policy</h1>
<p>Nearby stores what it needs to bring people together safely. It shows no adverts, and does not track you
across other apps or sites.</p>

<h2>What is stored, and for how long</h2>
<dl>
<dt>Your account</dt>
<dd>Phone number, name, birth date, gender, languages and the day you joined. Until you delete the account.</dd>
<dt>Photos</dt>
<dd>Without their location or other metadata. While something shows them, and for about a day more at most.
One that was never used goes after ${photo.unusedDays} days.</dd>
<dt>Activities</dt>
<dd>What you host, with its meeting point; what you joined, waited for, left or were removed from; and whether
you came. With no time limit.</dd>
<dt>Reviews</dt>
<dd>The stars, tags and marks of absence that you give and get, and your trust score. With no time limit.</dd>
<dt>Messages</dt>
<dd>Until ${thread.keptDays + thread.openHours / 24} days after the activity ends or is cancelled. A deleted one is kept
for about ${thread.deletedKeptHours} hours, in case it is reported. They are not end-to-end encrypted.</dd>
<dt>Your position and searches</dt>
<dd>Used to answer you, and neither stored nor logged, unless you make one a meeting point or an alert.</dd>
<dt>Alerts</dt>
<dd>Hosts you follow, and saved searches with their centre rounded to about 2 km. Until you remove them.</dd>
<dt>Inbox</dt>
<dd>Your newest ${inbox.entries} entries.</dd>
<dt>Blocks</dt>
<dd>With the name and photo that you saw. Until you unblock.</dd>
<dt>Reports</dt>
<dd>Who reported what and why, and what moderators did, with no time limit. The copy of the reported content
goes ${reportCopyDays} days after the decision.</dd>
<dt>Sign-in codes</dt>
<dd>Keyed hashes of the code, your number and your network address, to stop abuse. For about a day.</dd>
<dt>Your devices</dt>
<dd>A sign-in token’s hash, an id or push token, the kind of device and its notification choices. Until you
sign out, or stay away for ${sessionIdleDays} days.</dd>
</dl>
<p><a href="/delete-account">Deleting your account</a> says what goes with it and what stays. Backups hold
older data until they are discarded. Your own device keeps your lists and drafts until you sign out.</p>

<h2>Who sees it</h2>
<dl>
<dt>Other members</dt>
<dd>Your name, photo, age group, languages, month of joining, trust score, review totals and attendance, what
you host, and what you join. A private guest is named only to people in the activity. Members never get your
number, birth date or gender, although joining a restricted activity shows that you meet its restrictions.
Reviews carry no name, but in a small group the author can be guessed.</dd>
<dt>Anyone with a link</dt>
<dd>An activity’s title, category, photo, time, town, free spots and restrictions; no people and no exact place.
A photo opens for anyone who has its address.</dd>
<dt>Moderators</dt>
<dd>What is reported, and by whom. A word filter also sends them names and activities that may be offensive.
It reads no messages: of those, moderators see only a reported one and the ${thread.reportedBefore} before it.</dd>
<dt>Whoever runs this service</dt>
<dd>They hold the database, and so can read everything in it.</dd>
<dt>Other companies</dt>
<dd>A text message provider gets your number, to send your code.
{{#sendsPushes}}Your phone’s push service gets your push token and the text of each notification.{{/sendsPushes}}
If the app shows street maps, Mapbox sees your network address and the area shown. If it sends crash reports,
Sentry sees your network address, the device model and where the app failed, but nothing of your account.</dd>
</dl>

<h2>Your choices</h2>
<p>You can edit your profile in the app, and use the app without sharing your position. For a copy of your
data, or with any question, write to ${CONTACT}.</p>
</section>`,
};
