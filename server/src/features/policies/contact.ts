/** Ends a sentence that says "write to". */
export const CONTACT =
  '{{#contactEmail}}<a href="mailto:{{.}}">{{.}}</a>{{/contactEmail}}' +
  '{{^contactEmail}}whoever runs this service{{/contactEmail}}';
