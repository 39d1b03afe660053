// The community rules, which people agree to when they sign in.
import { LIMITS } from '@nearby/core';
import type { HtmlPage } from '../../platform/http/htmlPage';
import { CONTACT } from './contact';

export const RULES_PAGE: HtmlPage = {
  title: 'Community rules',
  main: `<section>
<h1>Community rules</h1>
<p>Nearby is for adults who want to do things together. These rules hold in the app and when you meet.
Abuse and objectionable content are not tolerated.</p>
<ol>
<li><b>Be ${LIMITS.adultAge} or older, and be yourself.</b> Use your own name, photo and age.</li>
<li><b>Treat people well.</b> No harassment, threats, hate or unwanted advances.</li>
<li><b>Post real activities.</b> No spam or scams, and nothing sexual, violent or illegal.</li>
<li><b>Respect privacy.</b> Do not pass on someone’s address, photo or messages.</li>
<li><b>Come, or give up your spot.</b> Review only people you met, and honestly.</li>
</ol>

<h2 id="child-safety">Child safety</h2>
<p>Nearby forbids child sexual abuse and exploitation in every form: images, grooming, sexualising a child,
or using an activity to get near one. We remove such content, suspend the account and report it to the
authorities as the law requires.</p>
<p>Report any sign of it, and any account that seems to be a child’s. If a child is in danger, call the police first.</p>

<h2>When something is wrong</h2>
<p>Use <b>Report</b> on a profile, an activity or a message. The person is not told who reported them.
<b>Block</b> hides your profiles from each other. In an emergency, call your local emergency number.</p>
<p>Nobody’s identity is checked beyond a phone number, so meet in public first and tell a friend where you go.</p>
<p>Moderators can hide an activity and suspend an account. To appeal, or about child safety, write to ${CONTACT}.</p>
</section>`,
};
