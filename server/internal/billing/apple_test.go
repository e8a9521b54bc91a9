package billing

import (
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAppleTransactionIsVerifiedAtItsSignedDate(t *testing.T) {
	signer := newAppleSigner(t)

	purchase, err := signer.newStore().VerifyTransaction(signer.signTransaction(nil))

	require.NoError(t, err)
	assert.Equal(t, "Production:1000", purchase.StoreID)
	assert.Equal(t, getMillisAfterDays(30), purchase.ExpiresAt.UnixMilli())
	assert.False(t, purchase.IsRevoked)
}

func TestAppleTransactionWithUnacceptableFieldIsRejected(t *testing.T) {
	signer := newAppleSigner(t)

	for name, overrides := range map[string]jwt.MapClaims{
		"another app":                  {"bundleId": "org.example.other"},
		"another product":              {"productId": "coins"},
		"sandbox":                      {"environment": "Sandbox"},
		"local StoreKit testing":       {"environment": "Xcode"},
		"signed after chain's expiry":  {"signedDate": getMillisAfterDays(400)},
		"signed before chain's issue":  {"signedDate": getMillisAfterDays(-400)},
		"signedDate of the wrong type": {"signedDate": "today"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := signer.newStore().VerifyTransaction(signer.signTransaction(overrides))

			assert.ErrorIs(t, err, ErrReceiptInvalid)
		})
	}
}

func TestAppleSandboxIsAcceptedWhenConfigured(t *testing.T) {
	signer := newAppleSigner(t)
	store := signer.newStore()
	store.config.AppleEnvironments = []string{"Production", "Sandbox"}

	_, err := store.VerifyTransaction(signer.signTransaction(jwt.MapClaims{"environment": "Sandbox"}))

	assert.NoError(t, err)
}

func TestAppleTransactionWithUntrustedChainIsRejected(t *testing.T) {
	trusted, other := newAppleSigner(t), newAppleSigner(t)
	unmarkedIntermediate := issueCertificate(t, trusted.root, true, nil)

	for name, signer := range map[string]appleSigner{
		"another root":                      other,
		"pinned root after a foreign chain": {t, other.leaf, other.intermediate, trusted.root},
		"foreign leaf":                      {t, other.leaf, trusted.intermediate, trusted.root},
		"leaf with another key":             {t, &issuedCertificate{trusted.leaf.Certificate, other.leaf.key}, trusted.intermediate, trusted.root},
		"leaf without the OID":              {t, issueCertificate(t, trusted.intermediate, false, nil), trusted.intermediate, trusted.root},
		"leaf issued by the root":           {t, issueCertificate(t, trusted.root, false, receiptSigningOID), trusted.intermediate, trusted.root},
		"intermediate without the OID":      {t, issueCertificate(t, unmarkedIntermediate, false, receiptSigningOID), unmarkedIntermediate, trusted.root},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := trusted.newStore().VerifyTransaction(signer.signTransaction(nil))

			assert.ErrorIs(t, err, ErrReceiptInvalid)
		})
	}
}

func TestMalformedAppleReceiptIsRejected(t *testing.T) {
	signer := newAppleSigner(t)
	original := strings.Split(signer.signTransaction(nil), ".")
	extended := strings.Split(signer.signTransaction(jwt.MapClaims{"expiresDate": getMillisAfterDays(9000)}), ".")
	withoutChain, err := jwt.New(jwt.SigningMethodES256).SignedString(signer.leaf.key)
	require.NoError(t, err)
	unsigned, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, receipt := range map[string]string{
		"edited payload":      original[0] + "." + extended[1] + "." + original[2],
		"no x5c":              withoutChain,
		"algorithm none":      unsigned,
		"development receipt": "dev-receipt:monthly:1",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := signer.newStore().VerifyTransaction(receipt)

			assert.ErrorIs(t, err, ErrReceiptInvalid)
		})
	}
}

func TestAppleNotificationNeedsEveryEnclosedSignature(t *testing.T) {
	trusted, other := newAppleSigner(t), newAppleSigner(t)

	for name, payload := range map[string]string{
		"notification": other.signNotification(trusted.signTransaction(nil), ""),
		"transaction":  trusted.signNotification(other.signTransaction(nil), ""),
		"renewal info": trusted.signNotification(trusted.signTransaction(nil), other.signRenewalInfo(46)),
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := trusted.newStore().VerifyNotification(payload)

			assert.ErrorIs(t, err, ErrReceiptInvalid)
		})
	}
}

func TestAppleTestNotificationHasNoPurchase(t *testing.T) {
	signer := newAppleSigner(t)

	_, hasPurchase, err := signer.newStore().VerifyNotification(signer.signNotification("", ""))

	require.NoError(t, err)
	assert.False(t, hasPurchase)
}

func TestNewStoresRejectsUnknownAppleEnvironment(t *testing.T) {
	_, err := NewStores(Config{AppleEnvironments: []string{"Production", " sandbox"}})

	assert.ErrorContains(t, err, "APPLE_ENVIRONMENTS")
}
