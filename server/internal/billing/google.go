package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"time"

	"golang.org/x/oauth2"
	oauthjwt "golang.org/x/oauth2/jwt"
)

const (
	googleAPIURL         = "https://androidpublisher.googleapis.com"
	googleScope          = "https://www.googleapis.com/auth/androidpublisher"
	googleRequestTimeout = 10 * time.Second
	maxResponseBytes     = 1 << 20
)

// purchaseTokenPattern admits only text that stays one segment of the request's path.
var purchaseTokenPattern = regexp.MustCompile(`^\w[\w.~+=-]*$`)

// entitledStates grant access until the line item expires. A canceled subscription only stops renewing.
var entitledStates = []string{
	"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED",
}

type googleStore struct {
	purchasesURL string
	// client is nil without a service account.
	client *http.Client
}

type serviceAccountKey struct {
	ClientEmail  string `json:"client_email"`
	PrivateKey   string `json:"private_key"`
	PrivateKeyID string `json:"private_key_id"`
	TokenURI     string `json:"token_uri"`
}

// googleSubscription is a SubscriptionPurchaseV2.
type googleSubscription struct {
	SubscriptionState    string    `json:"subscriptionState"`
	AcknowledgementState string    `json:"acknowledgementState"`
	LinkedPurchaseToken  string    `json:"linkedPurchaseToken"`
	StartTime            time.Time `json:"startTime"`
	LineItems            []struct {
		ProductID  string    `json:"productId"`
		ExpiryTime time.Time `json:"expiryTime"`
	} `json:"lineItems"`
}

func newGoogleStore(config Config, apiURL string) (*googleStore, error) {
	store := &googleStore{
		purchasesURL: apiURL + "/androidpublisher/v3/applications/" + config.GooglePackageName + "/purchases",
	}
	if config.GoogleServiceAccount == "" {
		return store, nil
	}
	var key serviceAccountKey
	err := json.Unmarshal([]byte(config.GoogleServiceAccount), &key)
	if err != nil || key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("GOOGLE_PLAY_SERVICE_ACCOUNT must be JSON with client_email, private_key and token_uri")
	}
	credentials := oauthjwt.Config{
		Email:        key.ClientEmail,
		PrivateKey:   []byte(key.PrivateKey),
		PrivateKeyID: key.PrivateKeyID,
		TokenURL:     key.TokenURI,
		Scopes:       []string{googleScope},
	}
	baseClient := &http.Client{Timeout: googleRequestTimeout}
	store.client = credentials.Client(context.WithValue(context.Background(), oauth2.HTTPClient, baseClient))
	return store, nil
}

// FetchPurchase implements GoogleStore. The URL names the package, so Google rejects another app's token.
func (s *googleStore) FetchPurchase(ctx context.Context, purchaseToken string) (Purchase, error) {
	if !purchaseTokenPattern.MatchString(purchaseToken) {
		return Purchase{}, fmt.Errorf("%w: purchase token is malformed", ErrReceiptInvalid)
	}
	requestedAt := time.Now()
	body, err := s.sendRequest(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+purchaseToken, "")
	if err != nil {
		return Purchase{}, err
	}
	var subscription googleSubscription
	if err := json.Unmarshal(body, &subscription); err != nil {
		return Purchase{}, fmt.Errorf("%w: decode subscription: %w", ErrStoreUnavailable, err)
	}

	purchase := Purchase{
		StoreID:     purchaseToken,
		PurchasedAt: subscription.StartTime.Truncate(time.Millisecond),
		ReportedAt:  requestedAt,
		IsRevoked:   !slices.Contains(entitledStates, subscription.SubscriptionState),
	}
	for _, lineItem := range subscription.LineItems {
		if slices.Contains(proProductIDs, lineItem.ProductID) && !lineItem.ExpiryTime.Before(purchase.ExpiresAt) {
			purchase.ProductID, purchase.ExpiresAt = lineItem.ProductID, lineItem.ExpiryTime
		}
	}
	if purchase.ProductID == "" {
		return Purchase{}, fmt.Errorf("%w: lineItems has no Pro product", ErrReceiptInvalid)
	}
	// A pending plan change leaves the old subscription in force, and cannot be acknowledged yet.
	if !purchase.IsRevoked {
		purchase.ReplacedStoreID = subscription.LinkedPurchaseToken
		purchase.NeedsAcknowledgement = subscription.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_PENDING"
	}
	return purchase, nil
}

// AcknowledgePurchase implements GoogleStore.
func (s *googleStore) AcknowledgePurchase(ctx context.Context, purchase Purchase) error {
	path := "/subscriptions/" + purchase.ProductID + "/tokens/" + purchase.StoreID + ":acknowledge"
	_, err := s.sendRequest(ctx, http.MethodPost, path, "{}")
	return err
}

func (s *googleStore) sendRequest(ctx context.Context, method, path, body string) ([]byte, error) {
	if s.client == nil {
		return nil, fmt.Errorf("%w: GOOGLE_PLAY_SERVICE_ACCOUNT is not set", ErrStoreUnavailable)
	}
	ctx, cancel := context.WithTimeout(ctx, googleRequestTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, method, s.purchasesURL+path, strings.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create Google Play request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		// The *url.Error around the cause contains the purchase token, which must stay out of logs.
		return nil, fmt.Errorf("%w: %w", ErrStoreUnavailable, errors.Unwrap(err))
	}
	defer func() { _ = response.Body.Close() }()

	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
	case http.StatusBadRequest, http.StatusNotFound, http.StatusGone:
		return nil, fmt.Errorf("%w: Google Play returned status %d", ErrReceiptInvalid, response.StatusCode)
	default:
		return nil, fmt.Errorf("%w: Google Play returned status %d", ErrStoreUnavailable, response.StatusCode)
	}
	content, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("%w: read response: %w", ErrStoreUnavailable, err)
	}
	return content, nil
}
