package billing

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const day = 24 * time.Hour

// purchaseTime is in the past, so the tests' certificates have expired since they signed.
var purchaseTime = time.Date(2024, time.March, 1, 12, 0, 0, 0, time.UTC)

func getMillisAfterDays(dayCount int) int64 { return purchaseTime.AddDate(0, 0, dayCount).UnixMilli() }

type issuedCertificate struct {
	*x509.Certificate
	key *ecdsa.PrivateKey
}

// issueCertificate returns a certificate that is valid for a year around purchaseTime. A nil issuer self-signs it.
func issueCertificate(t *testing.T, issuer *issuedCertificate, isCA bool, oid asn1.ObjectIdentifier) *issuedCertificate {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             purchaseTime.AddDate(-1, 0, 0),
		NotAfter:              purchaseTime.AddDate(1, 0, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
	}
	if oid != nil {
		template.ExtraExtensions = []pkix.Extension{{Id: oid, Value: asn1.NullBytes}}
	}
	if issuer == nil {
		issuer = &issuedCertificate{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, &key.PublicKey, issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &issuedCertificate{certificate, key}
}

// appleSigner signs payloads as the App Store does, with its own chain.
type appleSigner struct {
	t                        *testing.T
	leaf, intermediate, root *issuedCertificate
}

func newAppleSigner(t *testing.T) appleSigner {
	root := issueCertificate(t, nil, true, nil)
	intermediate := issueCertificate(t, root, true, intermediateOID)
	return appleSigner{t, issueCertificate(t, intermediate, false, receiptSigningOID), intermediate, root}
}

// newStore returns a store that pins this signer's root.
func (s appleSigner) newStore() *appleStore {
	return &appleStore{
		config:          Config{AppleBundleID: "app.dogear.mobile", AppleEnvironments: []string{"Production"}},
		rootFingerprint: fmt.Sprintf("%X", sha256.Sum256(s.root.Raw)),
	}
}

func (s appleSigner) signPayload(claims jwt.MapClaims) string {
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	var chain []string
	for _, certificate := range []*issuedCertificate{s.leaf, s.intermediate, s.root} {
		chain = append(chain, base64.StdEncoding.EncodeToString(certificate.Raw))
	}
	token.Header["x5c"] = chain
	signed, err := token.SignedString(s.leaf.key)
	require.NoError(s.t, err)
	return signed
}

// signTransaction signs a 30-day period that starts at purchaseTime.
func (s appleSigner) signTransaction(overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{
		"bundleId": "app.dogear.mobile", "environment": "Production", "productId": "dogear_pro_monthly",
		"originalTransactionId": "1000", "purchaseDate": getMillisAfterDays(0), "signedDate": getMillisAfterDays(0),
		"expiresDate": getMillisAfterDays(30),
	}
	maps.Copy(claims, overrides)
	return s.signPayload(claims)
}

func (s appleSigner) signNotification(signedTransaction, signedRenewalInfo string) string {
	return s.signPayload(jwt.MapClaims{
		"signedDate": getMillisAfterDays(0),
		"data":       map[string]string{"signedTransactionInfo": signedTransaction, "signedRenewalInfo": signedRenewalInfo},
	})
}

func (s appleSigner) signRenewalInfo(graceEndDay int) string {
	return s.signPayload(jwt.MapClaims{
		"signedDate": getMillisAfterDays(30), "gracePeriodExpiresDate": getMillisAfterDays(graceEndDay),
	})
}
