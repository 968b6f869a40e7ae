<resources>
    <color name="control">#F8B132</color>
    <color name="page">#121212</color>
</resources>
