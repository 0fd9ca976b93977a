import type { Post, PostContentRequest, Profile } from '@/store/api/generated';

import { createId } from './factories';
import { createErrorResponse, type FakeServer } from './fakeServer';

export const PASSWORD = 'isar-ufer-runde';

export const MEMBER: Profile = {
  userId: 'member',
  displayName: 'Isarspatz',
  homeCityId: 'muenchen',
  email: 'isarspatz@example.org',
  createdAt: '2027-01-10T12:00:00Z',
  hasPassword: true,
  requiresCurrentPassword: true,
  isSuspended: false,
};
export const OTHER_MEMBER: Profile = {
  ...MEMBER,
  userId: 'other-member',
  displayName: 'Donaukind',
  email: 'donaukind@example.org',
};

function buildPhoto(id: string) {
  const url = `/media/${id}.jpg`;
  return { id, url, thumbnailUrl: url, width: 800, height: 600 };
}

export function buildPost(
  { userId, displayName }: Profile,
  { photoIds = [], ...overrides }: Partial<Post & PostContentRequest> = {},
): Post {
  return {
    id: createId('post'),
    author: { id: userId, displayName },
    cityId: 'muenchen',
    text: 'Abendlicht an der Isar',
    photos: photoIds.map(buildPhoto),
    status: 'visible',
    reviewReason: null,
    createdAt: '2027-05-12T15:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function createFieldErrorResponse(name: string, code: string) {
  return createErrorResponse(400, 'invalid', { fields: [{ name, code, message: code }] });
}

type MemberHandler = (context: {
  member: Profile;
  body: Record<string, unknown>;
  id: string;
  request: Request;
}) => unknown;

function getToken(request: Request) {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

const createEmptyResponse = () => new Response(null, { status: 204 });
const createPage = (results: Post[]) => ({ results, nextPageUrl: null });

/** Adds in-memory accounts, posts and reports to `server`. */
export class FakeMembersApi {
  /** Newest first. */
  posts: Post[] = [];
  profiles = [{ ...MEMBER }, { ...OTHER_MEMBER }];
  sessions = new Map<string, Profile>();
  reports: { body: unknown; member: Profile | undefined }[] = [];
  /** Stores the next new post, then fails as if its reply had been lost. */
  dropsNextReply = false;
  private postIdsByKey = new Map<string | null, string>();

  constructor(private server: FakeServer) {
    this.addAccountRoutes();
    this.addPostRoutes();
    server.on('POST /reports', async ({ request }) => {
      this.reports.push({ body: await request.json(), member: this.findMember(request) });
      return createEmptyResponse();
    });
  }

  createSession(profile: Profile) {
    const token = createId('token');
    this.sessions.set(token, profile);
    return { token, profile };
  }

  private findMember(request: Request) {
    return this.sessions.get(getToken(request));
  }

  private addMemberRoute(route: string, handler: MemberHandler) {
    this.server.on(route, async ({ request, id }) => {
      const member = this.findMember(request);
      if (!member) return createErrorResponse(401, 'session_expired');
      const body = JSON.parse((await request.text()) || 'null');
      return handler({ member, body, id, request });
    });
  }

  private addAccountRoutes() {
    this.server.on('POST /auth/login', async ({ request }) => {
      const { email, password } = await request.json();
      const profile = this.profiles.find((candidate) => candidate.email === email);
      return profile && password === PASSWORD
        ? this.createSession(profile)
        : createErrorResponse(400, 'invalid_credentials');
    });
    this.server.on('POST /auth/signup', async ({ request }) => {
      const { email, displayName } = await request.json();
      return this.profiles.some((profile) => profile.email === email)
        ? createFieldErrorResponse('email', 'email_taken')
        : this.createSession({ ...MEMBER, userId: createId('member'), email, displayName });
    });
    this.server.on('POST /auth/magic', createEmptyResponse);
    this.addMemberRoute('POST /auth/logout', ({ request }) => {
      this.sessions.delete(getToken(request));
      return createEmptyResponse();
    });
    this.addMemberRoute('GET /me', ({ member }) => member);
    this.addMemberRoute('PATCH /me', ({ member, body }) => Object.assign(member, body));
    this.addMemberRoute('GET /me/export', ({ member }) => ({ email: member.email }));
    this.addMemberRoute('PUT /me/password', ({ member, body }) => {
      if (member.requiresCurrentPassword && body.currentPassword !== PASSWORD) {
        return createFieldErrorResponse('currentPassword', 'wrong_password');
      }
      this.sessions.clear();
      return this.createSession(member);
    });
    this.addMemberRoute('DELETE /me', ({ member }) => {
      this.sessions.clear();
      this.posts = this.posts.filter((post) => post.author.id !== member.userId);
      return createEmptyResponse();
    });
  }

  private addPostRoutes() {
    this.server.on('GET /posts', ({ query }) =>
      createPage(
        this.posts.filter(
          ({ status, cityId }) =>
            status === 'visible' && cityId === (query.get('cityId') ?? cityId),
        ),
      ),
    );
    this.server.on('GET /posts/:id', ({ id, request }) => {
      const post = this.posts.find((candidate) => candidate.id === id);
      const isAuthor = post?.author.id === this.findMember(request)?.userId;
      return post?.status === 'visible' || isAuthor ? post : undefined;
    });
    this.addMemberRoute('GET /me/posts', ({ member }) =>
      createPage(this.posts.filter((post) => post.author.id === member.userId)),
    );
    this.addMemberRoute('POST /posts', ({ member, body, request }) => {
      const key = request.headers.get('Idempotency-Key');
      const earlierId = this.postIdsByKey.get(key);
      if (key && earlierId) return this.posts.find((post) => post.id === earlierId);
      const post = buildPost(member, { ...body, createdAt: new Date().toISOString() });
      this.posts.unshift(post);
      this.postIdsByKey.set(key, post.id);
      if (!this.dropsNextReply) return post;
      this.dropsNextReply = false;
      throw new TypeError('Network request failed');
    });
    this.addMemberRoute('PATCH /posts/:id', ({ member, body, id }) => {
      const edited = buildPost(member, { ...body, id, editedAt: new Date().toISOString() });
      this.posts = this.posts.map((post) => (post.id === id ? edited : post));
      return edited;
    });
    this.addMemberRoute('DELETE /posts/:id', ({ id }) => {
      this.posts = this.posts.filter((post) => post.id !== id);
      return createEmptyResponse();
    });
  }
}
