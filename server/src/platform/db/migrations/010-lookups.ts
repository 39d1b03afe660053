// Leaving a waitlist deletes a participation, and the check that no review points to it needs this.
export default [`create index reviews_by_activity on reviews (activity_id, reviewee_id)`];
