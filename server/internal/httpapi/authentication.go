package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"dogear/server/api"
	"dogear/server/internal/account"
	"dogear/server/internal/apierror"
)

const (
	callerKey             = "dogear/caller"
	authenticationTimeout = 5 * time.Second
	// bearerSubprotocol precedes the token in Sec-WebSocket-Protocol, since a browser cannot set a header there.
	bearerSubprotocol = "bearer"
)

type tokenRequirement int

// The zero value is the strictest, so a route that the OpenAPI file does not list is protected.
const (
	tokenRequired tokenRequirement = iota
	tokenOptional
	tokenIgnored
)

// authenticateRequests applies each operation's security requirement from the OpenAPI file.
func authenticateRequests(spec *openapi3.T, authenticator Authenticator) gin.HandlerFunc {
	requirementByRoute := listTokenRequirements(spec)
	return func(c *gin.Context) {
		requirement := requirementByRoute[getRoute(c)]
		if requirement == tokenIgnored {
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), authenticationTimeout)
		defer cancel()
		caller, err := authenticator.AuthenticateToken(ctx, GetBearerToken(c.Request))
		switch {
		case err == nil:
			c.Set(callerKey, caller)
		case requirement == tokenOptional && apierror.HasCode(err, api.ErrorCodeUnauthorized):
			// A stale token on the device must not prevent a sign-in.
		default:
			WriteError(c, err)
		}
	}
}

func listTokenRequirements(spec *openapi3.T) map[string]tokenRequirement {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	requirementByRoute := make(map[string]tokenRequirement)
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			requirementByRoute[method+" "+toGinPath.Replace(path)] = getTokenRequirement(operation)
		}
	}
	return requirementByRoute
}

func getTokenRequirement(operation *openapi3.Operation) tokenRequirement {
	if operation.Security == nil {
		return tokenRequired
	}
	if len(*operation.Security) == 0 {
		return tokenIgnored
	}
	for _, alternative := range *operation.Security {
		if len(alternative) == 0 {
			return tokenOptional
		}
	}
	return tokenRequired
}

// GetBearerToken returns the request's token, or the empty string.
func GetBearerToken(request *http.Request) string {
	if scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " "); strings.EqualFold(scheme, "Bearer") {
		return strings.TrimSpace(token)
	}
	if protocols := websocket.Subprotocols(request); len(protocols) == 2 && protocols[0] == bearerSubprotocol {
		return protocols[1]
	}
	return ""
}

func findCaller(ctx context.Context) (account.Caller, bool) {
	caller, ok := ctx.Value(callerKey).(account.Caller)
	return caller, ok
}

// getCaller returns the caller of an operation that requires a token.
func getCaller(ctx context.Context) account.Caller {
	caller, ok := findCaller(ctx)
	if !ok {
		panic("getCaller was called in an operation that does not require a token")
	}
	return caller
}
