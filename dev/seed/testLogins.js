/** The demo accounts. Their sign-in codes are printed by `npm run dev`. */
export const TEST_LOGINS = {
  employer: { id: 'demo-employer', email: 'employer@example.com', phone: '+79990000001' },
  worker: { id: 'demo-worker', email: 'worker@example.com', phone: '+79990000002' },
  moderator: { id: 'demo-moderator', email: 'moderator@example.com', phone: '+79990000003' },
};
