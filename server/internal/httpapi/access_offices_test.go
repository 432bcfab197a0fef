package httpapi_test

var _ = addAccessRows(map[string]accessRow{
	"searchOffices": {expectForEveryone(200), newGetSender("/offices?zip=78702")},
})
