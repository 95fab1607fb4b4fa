// Posts, map positions and student claims made through the API, for the phone tests and the end-to-end tests.
import { createScenario, createUser, deliverOrder, placeOrder } from './api_fixtures';
import { createFriend, uploadPhoto } from './social_fixtures';

export async function createPost(author, kind, fields = {}) {
  return author.api.post('/posts', { kind, mediaId: (await uploadPhoto(author)).id, ...fields });
}

/** Ada's story tags the Margherita that she had delivered, and `viewer` is her friend with an address nearby. */
export async function createTaggedStory(serverUrl) {
  const scenario = await createScenario(serverUrl);
  const { customer, item, address } = scenario;
  const order = await placeOrder(scenario);
  await deliverOrder(scenario, order);
  await createPost(customer, 'story', { orderId: order.id, itemIds: [item.id] });
  const viewer = await createFriend(serverUrl, customer);
  await viewer.api.post('/addresses', address);
  return { ...scenario, viewer };
}

export async function createVisibleUser(serverUrl, name, position) {
  const user = await createUser(serverUrl, { name });
  await user.api.patch('/me', { mapVisible: true });
  await user.api.put('/me/location', position);
  return user;
}

export async function createStudentClaim(student, expiry = '2099-06-30') {
  return student.api.post('/student-claims', {
    mediaId: (await uploadPhoto(student)).id,
    name: student.name,
    school: 'Northgate College',
    expiry,
  });
}

export async function decideStudentClaim(serverUrl, claim, decision) {
  const agent = await createUser(serverUrl, { roles: ['agent'] });
  await agent.api.post(`/student-claims/${claim.id}/status`, decision);
}
