import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { z } from 'zod';
import type { PhotoStorage } from './photoStorage';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 20_000;

export const s3SettingsSchema = z.object({
  S3_BUCKET: z.string({ error: 'Expected the name of an existing bucket' }),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: "Expected the storage service's HTTP address" }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string({ error: 'Expected an access key ID' }),
  S3_SECRET_ACCESS_KEY: z.string({ error: 'Expected a secret access key' }),
});

export function createS3PhotoStorage(settings: z.infer<typeof s3SettingsSchema>): PhotoStorage {
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    // Many S3-compatible services have neither bucket subdomains nor the optional checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
  const locateObject = (objectKey: string): { Bucket: string; Key: string } => ({
    Bucket: settings.S3_BUCKET,
    Key: `photos/${objectKey}`,
  });

  return {
    async writePhoto(objectKey, jpeg) {
      await client.send(new PutObjectCommand({ ...locateObject(objectKey), Body: jpeg, ContentType: 'image/jpeg' }));
    },
    async readPhoto(objectKey) {
      const { Body } = await client.send(new GetObjectCommand(locateObject(objectKey)));
      return Buffer.from(await Body!.transformToByteArray());
    },
    async deletePhoto(objectKey) {
      await client.send(new DeleteObjectCommand(locateObject(objectKey)));
    },
  };
}
