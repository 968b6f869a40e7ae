<resources>
    <color name="amber">#F8B132</color>
    <color name="control">#9A6200</color>
    <color name="page">#FFFFFF</color>
</resources>
