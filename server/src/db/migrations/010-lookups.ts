// Two look-ups that read a whole table without these.
export default [
  // Leaving a waitlist deletes a participation, which no review may point to.
  `create index reviews_by_activity on reviews (activity_id, reviewee_id)`,
  // Deleting an account strikes its name from what was said about its activities.
  `create index notifications_with_detail on notifications (activity_id) where detail <> ''`,
];
