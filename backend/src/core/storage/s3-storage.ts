import { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import type { Settings } from '../settings';
import type { Storage } from './storage';

type S3Settings = Pick<Settings, Extract<keyof Settings, `S3_${string}`>>;

export const connectToS3 = (settings: S3Settings) =>
  new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    // Given outright, so that the client never goes looking for credentials on the network.
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    requestHandler: {
      connectionTimeout: 5000,
      httpAgent: { maxSockets: 500 },
      httpsAgent: { maxSockets: 500 },
    },
  });

export function createS3Storage(settings: S3Settings): Storage {
  const client = connectToS3(settings);
  const Bucket = settings.S3_BUCKET;

  return {
    async write(Key, source) {
      const Body = Readable.from(source, { objectMode: false });
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 2 }).done();
    },
    async read(Key, range) {
      const { Body } = await client.getObject({
        Bucket,
        Key,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      return Body as Readable;
    },
    async remove(Key) {
      await client.deleteObject({ Bucket, Key });
    },
  };
}
