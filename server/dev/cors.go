package main

import (
	"net"
	"net/url"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// allowLoopbackOrigins admits the browser preview. The phone app sends no Origin, so production has no CORS.
func allowLoopbackOrigins() gin.HandlerFunc {
	settings := cors.DefaultConfig()
	settings.AllowOriginFunc = isLoopbackOrigin
	settings.AddAllowHeaders("Authorization", "Range", "If-Range")
	settings.AddExposeHeaders("Retry-After", "Accept-Ranges", "Content-Range", "Content-Length", "ETag")
	return cors.New(settings)
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && (parsed.Hostname() == "localhost" || net.ParseIP(parsed.Hostname()).IsLoopback())
}
