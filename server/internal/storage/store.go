// Package storage keeps link audio, thumbnails and model files in an S3 bucket.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/google/uuid"
)

// ErrNotFound is returned for a key that is not in the bucket.
var ErrNotFound = errors.New("object not found")

// Config addresses the bucket.
type Config struct {
	// Endpoint is the URL of a self-hosted S3 server. It is empty for Amazon S3.
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}

// Attributes are stored with an object.
type Attributes struct {
	ContentType string
	// Metadata keys are lowercase.
	Metadata map[string]string
}

// Info describes a stored object.
type Info struct {
	Attributes
	Size       int64
	ETag       string
	ModifiedAt time.Time
}

// Store reads and writes the objects of one bucket.
type Store struct {
	client *s3.Client
	bucket *string
}

// New returns a Store. It makes no request.
func New(config Config) *Store {
	credentials := aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}
	options := s3.Options{
		Region: config.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return credentials, nil
		}),
		// Self-hosted servers reject the trailing checksums that the SDK sends by default.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint = aws.String(config.Endpoint)
		options.UsePathStyle = true
	}
	return &Store{client: s3.New(options), bucket: aws.String(config.Bucket)}
}

// GetItemPrefix returns the prefix of every key that belongs to an item.
func GetItemPrefix(itemID uuid.UUID) string {
	return "items/" + itemID.String() + "/"
}

// Ping returns an error unless the bucket exists and the credentials can read it.
func (s *Store) Ping(ctx context.Context) error {
	if _, err := s.client.HeadBucket(ctx, &s3.HeadBucketInput{Bucket: s.bucket}); err != nil {
		return fmt.Errorf("head bucket %q: %w", *s.bucket, err)
	}
	return nil
}

// EnsureBucket creates the bucket if it does not exist.
func (s *Store) EnsureBucket(ctx context.Context) error {
	if err := s.Ping(ctx); !isNotFound(err) {
		return err
	}
	if _, err := s.client.CreateBucket(ctx, &s3.CreateBucketInput{Bucket: s.bucket}); err != nil {
		return fmt.Errorf("create bucket %q: %w", *s.bucket, err)
	}
	return nil
}

// Put stores body at key, replacing any object there. Request signing needs body to be seekable.
func (s *Store) Put(ctx context.Context, key string, body io.ReadSeeker, attributes Attributes) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      s.bucket,
		Key:         &key,
		Body:        body,
		ContentType: &attributes.ContentType,
		Metadata:    attributes.Metadata,
	})
	if err != nil {
		return fmt.Errorf("put object %q: %w", key, err)
	}
	return nil
}

// Stat describes the object at key, or returns ErrNotFound.
func (s *Store) Stat(ctx context.Context, key string) (Info, error) {
	head, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: s.bucket, Key: &key})
	if isNotFound(err) {
		return Info{}, fmt.Errorf("head object %q: %w", key, ErrNotFound)
	}
	if err != nil {
		return Info{}, fmt.Errorf("head object %q: %w", key, err)
	}
	return Info{
		Attributes: Attributes{ContentType: aws.ToString(head.ContentType), Metadata: head.Metadata},
		Size:       aws.ToInt64(head.ContentLength),
		ETag:       aws.ToString(head.ETag),
		ModifiedAt: aws.ToTime(head.LastModified),
	}, nil
}

// Delete removes the object at key. A missing object is not an error.
func (s *Store) Delete(ctx context.Context, key string) error {
	if _, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %q: %w", key, err)
	}
	return nil
}

// ListKeys returns every key that starts with prefix.
func (s *Store) ListKeys(ctx context.Context, prefix string) ([]string, error) {
	var keys []string
	pages := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: s.bucket, Prefix: &prefix})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if err != nil {
			return nil, fmt.Errorf("list objects with prefix %q: %w", prefix, err)
		}
		for _, object := range page.Contents {
			keys = append(keys, aws.ToString(object.Key))
		}
	}
	return keys, nil
}

// DeletePrefix removes every object whose key starts with prefix.
// It deletes one key a request: self-hosted servers differ on the checksum that a batch deletion needs.
func (s *Store) DeletePrefix(ctx context.Context, prefix string) error {
	keys, err := s.ListKeys(ctx, prefix)
	if err != nil {
		return err
	}
	for _, key := range keys {
		if err := s.Delete(ctx, key); err != nil {
			return err
		}
	}
	return nil
}

func isNotFound(err error) bool {
	var notFound *types.NotFound
	var noSuchBucket *types.NoSuchBucket
	return errors.As(err, &notFound) || errors.As(err, &noSuchBucket)
}
