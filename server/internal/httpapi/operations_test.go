package httpapi_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/app"
	"dogear/server/internal/apptest"
	"dogear/server/internal/config"
	"dogear/server/internal/item"
	"dogear/server/internal/link/linktest"
	"dogear/server/internal/storage"
)

// publicRoutes repeats the OpenAPI file on purpose: making an operation public must take two edits.
var publicRoutes = []string{
	"POST /auth/guest", "POST /auth/email", "POST /auth/verify", "POST /auth/apple", "POST /auth/google",
	"POST /billing/apple-notifications", "GET /healthz", "GET /readyz",
}

// listOperations returns every operation of the OpenAPI file by its route, such as "GET /items/{id}".
func listOperations(t *testing.T) map[string]*openapi3.Operation {
	spec, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	operationByRoute := map[string]*openapi3.Operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operationByRoute[method+" "+path] = operation
		}
	}
	return operationByRoute
}

func sendToRoute(client *apptest.Client, route string, itemID uuid.UUID, body any) apptest.Response {
	method, path, _ := strings.Cut(route, " ")
	return client.Send(method, strings.NewReplacer("{id}", itemID.String(), "{quality}", "balanced").Replace(path), body)
}

func hasItemID(route string, operation *openapi3.Operation) bool {
	if strings.Contains(route, "{id}") {
		return true
	}
	if operation.RequestBody == nil {
		return false
	}
	properties := operation.RequestBody.Value.Content.Get("application/json").Schema.Value.Properties
	return properties["id"] != nil || properties["itemId"] != nil
}

// createOwnedItem returns a link item with a transcript, audio, a thumbnail and a refundable second attempt.
func createOwnedItem(t *testing.T, server *apptest.Server, owner *apptest.Client, sourceURL string) uuid.UUID {
	itemID := owner.CreateItem(apptest.NewTranscript())
	owner.Post("/usage/charge", api.ChargeRequest{ItemID: itemID, Minutes: 2, Attempt: new(2)}).RequireStatus(http.StatusOK)
	media := item.Item{ID: itemID, SourceURL: sourceURL, AudioStatus: api.ItemAudioStatusAvailable, HasThumbnail: true}
	require.NoError(t, server.DB.Updates(&media).Error)
	for _, fileName := range []string{"audio.m4a", "thumbnail.jpg"} {
		key := storage.GetItemPrefix(itemID) + fileName
		require.NoError(t, server.Store.Put(t.Context(), key, strings.NewReader("media"), storage.Attributes{ContentType: "audio/mp4"}))
	}
	return itemID
}

func createItemBodies(itemID uuid.UUID, sourceURL string) map[string]any {
	return map[string]any{
		"POST /usage/charge":         api.ChargeRequest{ItemID: itemID, Minutes: 2, Attempt: new(3)},
		"POST /usage/refund":         api.RefundRequest{ItemID: itemID, Attempt: new(2)},
		"POST /items/link":           api.LinkItemRequest{ID: itemID, URL: sourceURL},
		"PUT /items/{id}/transcript": apptest.NewTranscript("Replaced."),
		"POST /items/{id}/summary":   api.SummaryRequest{Lang: "en"},
		"POST /items/{id}/quiz":      api.QuizRequest{Count: 5, Lang: "en"},
		"POST /items/{id}/chat":      api.ChatRequest{Message: "What do plants make?"},
	}
}

func TestNoProtectedOperationAnswersWithoutAValidToken(t *testing.T) {
	server := apptest.Start(t)
	itemID := server.NewGuest().CreateItem(apptest.NewTranscript())
	malformed, signedOut, deleted := server.NewClient(), server.NewGuest(), server.NewGuest()
	malformed.Token = "malformed"
	signedOut.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)
	deleted.Delete("/me").RequireStatus(http.StatusNoContent)
	clientByName := map[string]*apptest.Client{
		"no token": server.NewClient(), "malformed": malformed, "signed out": signedOut, "deleted": deleted,
	}

	for route := range listOperations(t) {
		for name, client := range clientByName {
			isRefused := sendToRoute(client, route, itemID, nil).Status == http.StatusUnauthorized
			assert.Equal(t, !slices.Contains(publicRoutes, route), isRefused, "%s, %s", route, name)
		}
	}
}

func TestNoOperationAnswersForAnotherUsersItem(t *testing.T) {
	site := linktest.StartSite(t)
	server := apptest.Start(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.LinkPolicy = site.GetPolicy()
	})

	for route, operation := range listOperations(t) {
		if !hasItemID(route, operation) {
			continue
		}
		owner, otherUser := server.NewGuest(), server.NewGuest()
		itemID := createOwnedItem(t, server, owner, site.URL)
		body := createItemBodies(itemID, site.URL)[route]
		rowsBefore := server.DumpDatabase()

		assert.Equal(t, http.StatusNotFound, sendToRoute(otherUser, route, itemID, body).Status, route)

		assert.Equal(t, rowsBefore, server.DumpDatabase(), route)
		assert.NotEqual(t, http.StatusNotFound, sendToRoute(owner, route, itemID, body).Status, "%s, by the owner", route)
	}
}

func TestEveryOperationRefusesAMalformedBody(t *testing.T) {
	guest := apptest.Start(t).NewGuest()

	for route, operation := range listOperations(t) {
		if operation.RequestBody == nil {
			continue
		}
		for _, body := range []string{"", "{", "{}", "null", "[]", "\xff"} {
			response := sendToRoute(guest, route, uuid.New(), []byte(body))

			var failure api.Error
			require.NoError(t, json.Unmarshal(response.Body, &failure), "%s, %q", route, body)
			assert.Equal(t, api.ErrorCodeInvalidRequest, failure.Code, "%s, %q", route, body)
		}
	}
}
