package storage

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
)

// openTimeout bounds Open, whose context has no deadline when it serves a download.
const openTimeout = 10 * time.Second

// Object is an io.ReadSeekCloser over a stored object, suitable for http.ServeContent.
// The first Read after a Seek starts a Range request at that offset.
type Object struct {
	Info
	openAt func(offset int64) (io.ReadCloser, error)
	offset int64
	body   io.ReadCloser
}

// Open returns the object at key, or ErrNotFound. ctx applies to every Read.
func (s *Store) Open(ctx context.Context, key string) (*Object, error) {
	statContext, cancel := context.WithTimeout(ctx, openTimeout)
	defer cancel()
	info, err := s.Stat(statContext, key)
	if err != nil {
		return nil, err
	}
	openAt := func(offset int64) (io.ReadCloser, error) {
		output, err := s.client.GetObject(ctx, &s3.GetObjectInput{
			Bucket:  s.bucket,
			Key:     &key,
			Range:   aws.String(fmt.Sprintf("bytes=%d-", offset)),
			IfMatch: &info.ETag,
		})
		if err != nil {
			return nil, fmt.Errorf("get object %q at offset %d: %w", key, offset, err)
		}
		return output.Body, nil
	}
	return &Object{Info: info, openAt: openAt}, nil
}

// Read implements io.Reader.
func (o *Object) Read(buffer []byte) (int, error) {
	if o.offset >= o.Size {
		return 0, io.EOF
	}
	if o.body == nil {
		body, err := o.openAt(o.offset)
		if err != nil {
			return 0, err
		}
		o.body = body
	}
	byteCount, err := o.body.Read(buffer)
	o.offset += int64(byteCount)
	return byteCount, err
}

// Seek implements io.Seeker.
func (o *Object) Seek(offset int64, whence int) (int64, error) {
	switch whence {
	case io.SeekCurrent:
		offset += o.offset
	case io.SeekEnd:
		offset += o.Size
	}
	if offset < 0 {
		return 0, fmt.Errorf("seek to negative offset %d", offset)
	}
	o.offset = offset
	return offset, o.Close()
}

// Close ends the current Range request, if any.
func (o *Object) Close() error {
	if o.body == nil {
		return nil
	}
	body := o.body
	o.body = nil
	return body.Close()
}
