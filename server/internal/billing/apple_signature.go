package billing

import (
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// appleRootFingerprint is the SHA-256 of the certificate Apple Root CA - G3.
const appleRootFingerprint = "63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179"

// Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
var (
	receiptSigningOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID   = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload holds the field that all of the App Store's JWS payloads share.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (p signedPayload) getSignedTime() time.Time { return time.UnixMilli(p.SignedDate) }

type signedClaims interface {
	jwt.Claims
	getSignedTime() time.Time
}

// decodeSigned verifies the chain and signature of jws and decodes its payload into claims.
func (s *appleStore) decodeSigned(jws string, claims signedClaims) error {
	_, err := jwt.ParseWithClaims(jws, claims, func(token *jwt.Token) (any, error) {
		leaf, err := s.verifyChain(token.Header["x5c"], claims.getSignedTime())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrReceiptInvalid, err)
	}
	return nil
}

// verifyChain returns the leaf of an x5c header if the chain was valid at signedTime and ends in the pinned root.
func (s *appleStore) verifyChain(x5cHeader any, signedTime time.Time) (*x509.Certificate, error) {
	chain, err := parseChain(x5cHeader)
	if err != nil {
		return nil, err
	}
	leaf, intermediate, root := chain[0], chain[1], chain[2]
	if fmt.Sprintf("%X", sha256.Sum256(root.Raw)) != s.rootFingerprint {
		return nil, errors.New("x5c root is not the pinned Apple root")
	}
	if !hasExtension(leaf, receiptSigningOID) || !hasExtension(intermediate, intermediateOID) {
		return nil, errors.New("x5c lacks the App Store's certificate extensions")
	}
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return nil, fmt.Errorf("x5c leaf is not signed by the intermediate: %w", err)
	}

	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signedTime,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	if _, err := leaf.Verify(options); err != nil {
		return nil, fmt.Errorf("verify x5c: %w", err)
	}
	return leaf, nil
}

func parseChain(x5cHeader any) ([]*x509.Certificate, error) {
	const chainLength = 3
	entries, _ := x5cHeader.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates; expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err == nil {
			chain[index], err = x509.ParseCertificate(der)
		}
		if err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(oid) })
}
