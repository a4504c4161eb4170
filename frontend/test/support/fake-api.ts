import { allEndpoints } from '@pabal/contract/all';
import { bytes, hasJsonBody, type Endpoint } from '@pabal/contract/core/endpoint';
import type { ErrorSpec } from '@pabal/contract/core/errors';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import mergeWith from 'lodash/mergeWith';
import { sampleOf } from './sample';

export const SERVER_URL = 'https://pabal.test';

interface Request {
  endpoint: Endpoint;
  method: string;
  input: Record<string, unknown>;
  headers: Record<string, string>;
  /** Of a multipart body. */
  parts?: object[];
}

type Reply = (request: Request) => { status: number; data?: unknown };

const parameterCount = ({ path }: Endpoint) => path.split(':').length;

// `/files/scans` has to win over `/files/:id`.
const routes = [...allEndpoints]
  .sort((a, b) => parameterCount(a) - parameterCount(b))
  .map((endpoint) => ({
    endpoint,
    pattern: new RegExp(`^/api${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  }));

/** A request that breaks the contract logs an error, and so fails its test. */
function read({ baseURL, url, data, headers, ...config }: InternalAxiosRequestConfig): Request | undefined {
  const method = config.method.toUpperCase();
  const { pathname, searchParams } = new URL(baseURL + url);
  const route = routes.find(
    ({ endpoint, pattern }) => endpoint.method === method.replace('HEAD', 'GET') && pattern.test(pathname),
  );
  if (!route) return void console.error(`${method} ${pathname} is not in the contract`);

  const { endpoint, pattern } = route;
  const input = {
    ...pattern.exec(pathname).groups,
    ...(hasJsonBody(endpoint) ? JSON.parse(data) : Object.fromEntries(searchParams)),
  };
  const { error } = endpoint.input.safeParse(input);
  if (error) console.error(`${method} ${pathname} breaks the contract: ${error.message}`);
  return { endpoint, method, input, headers: headers.toJSON(), parts: data?.getParts?.() };
}

/** Lays the fields that a test cares about over a sample. Each row of a list gets the sample row's other fields. */
function overlay(sample: unknown, given: unknown) {
  if (Array.isArray(given)) return given.map((item) => overlay(sample?.[0], item));
  return given && typeof given === 'object' ? mergeWith({ ...sample }, given, overlay) : given;
}

const success =
  (fields: object | ((input: Request['input']) => object)): Reply =>
  ({ endpoint: { output, path }, input }) => {
    if (output === bytes) return { status: 200, data: new Blob() };
    const sample = sampleOf(output, [path, JSON.stringify(input)]);
    if (sample.id && input.id) sample.id = input.id;
    return { status: 200, data: overlay(sample, typeof fields === 'function' ? fields(input) : fields) };
  };

const failure =
  ({ status, code, en }: ErrorSpec, field?: string): Reply =>
  ({ method }) => ({
    status,
    data: method === 'HEAD' ? '' : { error: { code, message: en, fields: field && { [field]: en } } },
  });

/** The server's shapes with none of its rules. An endpoint answers with a sample until a test says otherwise. */
class FakeApi {
  isReachable = true;
  private requests: Request[] = [];
  private replies = new Map<Endpoint, Reply>();
  private nextReplies = new Map<Endpoint, Reply>();
  private delays = new Map<Endpoint, number>();

  reset() {
    Object.assign(this, new FakeApi());
  }

  answer(endpoint: Endpoint, fields: Parameters<typeof success>[0]) {
    this.replies.set(endpoint, success(fields));
  }

  refuse(endpoint: Endpoint, error: ErrorSpec, field?: string) {
    this.replies.set(endpoint, failure(error, field));
  }

  refuseOnce(endpoint: Endpoint, error: ErrorSpec) {
    this.nextReplies.set(endpoint, failure(error));
  }

  delay(endpoint: Endpoint, ms: number) {
    this.delays.set(endpoint, ms);
  }

  requestsTo(endpoint: Endpoint) {
    return this.requests.filter((request) => request.endpoint === endpoint);
  }

  /** An axios adapter. */
  async handle(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const request = read(config);
    if (!request) return { status: 404 };

    const { endpoint } = request;
    this.requests.push(request);
    const reply = this.nextReplies.get(endpoint) ?? this.replies.get(endpoint) ?? success({});
    this.nextReplies.delete(endpoint);
    await new Promise((resolve) => setTimeout(resolve, this.delays.get(endpoint)));
    return reply(request);
  }
}

export const api = new FakeApi();
