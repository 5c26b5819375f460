import { describeRefusal } from './allowance';

it.each([
  ['19:10', 'You’ve used today’s 100 photo uploads. Try again in 5 hours.'],
  ['23:59', 'You’ve used today’s 100 photo uploads. Try again in 1 hour.'],
])('says at %s UTC how long a member has to wait', (time, words) => {
  expect(describeRefusal('uploads', Date.parse(`2027-01-05T${time}Z`))).toBe(
    words,
  );
});
