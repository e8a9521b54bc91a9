package billing

import (
	"cmp"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var getServiceAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// playSubscription is one purchase token's state. Days count from purchaseTime.
type playSubscription struct {
	state, productID, linkedToken string
	startDay, expiryDay           int
	isAcknowledged                bool
}

// playServer imitates Google's OAuth token endpoint and the Play Developer API.
type playServer struct {
	store *googleStore

	mutex         sync.Mutex
	subscriptions map[string]playSubscription
	// failureStatusByMethod replaces the API's responses to an HTTP method.
	failureStatusByMethod map[string]int
	requestCount          int
}

func startPlayServer(t *testing.T) *playServer {
	const purchasesPath = "/androidpublisher/v3/applications/app.dogear.mobile/purchases"
	key, err := getServiceAccountKey()
	require.NoError(t, err)
	play := &playServer{subscriptions: map[string]playSubscription{}, failureStatusByMethod: map[string]int{}}

	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", func(w http.ResponseWriter, request *http.Request) {
		claims := jwt.MapClaims{}
		_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims,
			func(*jwt.Token) (any, error) { return &key.PublicKey, nil }, jwt.WithIssuer("billing@example.org"))
		assert.NoError(t, err)
		assert.Equal(t, "https://www.googleapis.com/auth/androidpublisher", claims["scope"])
		assert.NoError(t, json.NewEncoder(w).Encode(map[string]any{"access_token": "access-1", "expires_in": 3600}))
	})
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", play.serveAPI)
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/dogear_pro_monthly/tokens/{token}", play.serveAPI)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	serviceAccount, err := json.Marshal(map[string]string{
		"client_email": "billing@example.org",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	play.store, err = newGoogleStore(
		Config{GooglePackageName: "app.dogear.mobile", GoogleServiceAccount: string(serviceAccount)}, server.URL)
	require.NoError(t, err)
	return play
}

func (p *playServer) serveAPI(w http.ResponseWriter, request *http.Request) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.requestCount++
	token, isAcknowledgement := strings.CutSuffix(request.PathValue("token"), ":acknowledge")
	current, isKnown := p.subscriptions[token]
	switch {
	case request.Header.Get("Authorization") != "Bearer access-1":
		w.WriteHeader(http.StatusUnauthorized)
	case p.failureStatusByMethod[request.Method] != 0:
		w.WriteHeader(p.failureStatusByMethod[request.Method])
	case !isKnown:
		w.WriteHeader(http.StatusBadRequest)
	case isAcknowledgement:
		current.isAcknowledged = true
		p.subscriptions[token] = current
	default:
		_ = json.NewEncoder(w).Encode(current.buildResponse())
	}
}

func (s playSubscription) buildResponse() map[string]any {
	acknowledgementState := "ACKNOWLEDGEMENT_STATE_PENDING"
	if s.isAcknowledged {
		acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	return map[string]any{
		"subscriptionState":    "SUBSCRIPTION_STATE_" + s.state,
		"acknowledgementState": acknowledgementState,
		"linkedPurchaseToken":  s.linkedToken,
		"startTime":            purchaseTime.AddDate(0, 0, s.startDay),
		"lineItems": []map[string]any{{
			"productId": cmp.Or(s.productID, "dogear_pro_monthly"), "expiryTime": purchaseTime.AddDate(0, 0, s.expiryDay),
		}},
	}
}

func (p *playServer) setSubscription(token string, current playSubscription) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.subscriptions[token] = current
}

func (p *playServer) setFailureStatus(method string, status int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.failureStatusByMethod[method] = status
}

func (p *playServer) isAcknowledged(token string) bool {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.subscriptions[token].isAcknowledged
}

func (p *playServer) getRequestCount() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.requestCount
}
