package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/api"
	"dogear/server/internal/apierror"
)

func TestEveryRoutePolicyNamesAnOperation(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for route := range policyByRoute {
		assert.Contains(t, listTokenRequirements(spec), route)
	}
}

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		assert.NotZero(t, apierror.New(api.ErrorCode(code.(string)), "").GetStatus(), code)
	}
}
